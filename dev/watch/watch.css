/* Sizes are those of a 45 mm watch, at one pixel a point. */
.watch-panel {
	flex: 1 1 404px;
	width: 610px;
	max-width: 610px;
}
.watch-panel label {
	margin-right: 12px;
	white-space: nowrap;
}
.watch-panel ul {
	margin: 6px 0;
	padding: 0;
	list-style: none;
}
.watch-faces,
.watch-grid {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 6px 8px;
}
.watch-faces {
	color: #fff;
	font: 15px/1.2 PublicSans;
	font-variant-numeric: tabular-nums;
	white-space: nowrap;
}
.watch-faces text {
	text-anchor: middle;
	dominant-baseline: central;
}

.watch-page {
	display: flex;
	flex-direction: column;
	gap: 3px;
	box-sizing: border-box;
	width: 198px;
	height: 242px;
	padding: 15px;
	overflow: hidden auto;
	scrollbar-width: none;
	border-radius: 40px;
	background: #000;
}
.watch-page[aria-current="true"] {
	outline: 2px solid #fff;
	outline-offset: -2px;
}
.watch-title {
	display: flex;
	justify-content: space-between;
	margin-bottom: 3px;
	color: #9e9e9e;
}
.watch-title time {
	color: #fff;
}
.watch-row {
	display: flex;
	align-items: center;
	gap: 4px;
}
.watch-page .watch-wrapping {
	white-space: normal;
}
.watch-drawing {
	flex: none;
	max-width: 100%;
}
.watch-drawing:only-child {
	margin: auto;
}
.watch-badge {
	padding: 0 3px;
	border: 1px dashed;
	font-size: 11px;
}
.watch-trailing {
	margin-left: auto;
}

.watch-slot {
	padding: 6px 9px;
	border: 0;
	border-radius: 12px;
	background: #000;
	color: inherit;
	font: inherit;
	text-align: left;
	white-space: nowrap;
	cursor: pointer;
}
/* A tinted face keeps only each pixel's opacity. */
.tinted .watch-slot > * {
	filter: brightness(0) invert(1);
}
.watch-circular,
.watch-circular > * {
	display: grid;
	box-sizing: border-box;
	width: 62px;
	height: 62px;
}
.watch-dot {
	place-items: center;
	border: 2px solid;
	border-radius: 50%;
	font-size: 18px;
}
.watch-rectangular {
	width: 180px;
	height: 58px;
}
.watch-grid:has(.watch-inline) {
	flex-direction: column;
	align-items: stretch;
}
.watch-corner {
	position: relative;
	width: 92px;
	height: 92px;
	font-size: 17px;
}
.watch-corner .watch-drawing {
	width: 32px;
}
.watch-corner-label {
	position: absolute;
	inset: 0;
}
