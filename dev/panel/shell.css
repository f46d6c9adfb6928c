.dev-shell {
	display: flex;
	flex: 1;
	justify-content: center;
	gap: 24px;
	min-width: 0;
	background: #2b2b2b;
}
.dev-phone {
	display: flex;
	flex: none;
	flex-direction: column;
	align-self: center;
	position: relative;
	width: 430px;
	max-width: 100%;
	height: min(100%, 900px);
	overflow: hidden;
	background: #000;
}
/* A phone draws a caret and no focus ring. */
.dev-phone :is(input, textarea) {
	outline: none;
}
.dev-tools {
	padding: 16px 0;
	overflow: auto;
	color: #eee;
	font:
		14px/1.4 system-ui,
		sans-serif;
	color-scheme: dark;
}
.dev-tools header {
	display: flex;
	align-items: center;
	justify-content: space-between;
	color: #ffd84d;
}
.dev-tools header button {
	display: none;
}
.dev-panels {
	display: flex;
	flex-wrap: wrap;
	align-items: flex-start;
	gap: 24px;
}
.dev-controls {
	width: 300px;
}
.dev-tools h2 {
	margin: 16px 0 6px;
	font-size: 12px;
	letter-spacing: 0.06em;
	text-transform: uppercase;
	color: #bbb;
}
.dev-controls :is(label, form) {
	display: flex;
	justify-content: space-between;
	gap: 8px;
	margin: 6px 0;
}
.dev-controls input {
	flex: 1;
	min-width: 0;
}
.dev-controls button {
	margin: 0 4px 4px 0;
}
.dev-controls ul {
	margin: 0;
	padding: 0;
	list-style: none;
}
.dev-controls li {
	padding: 6px 0;
	border-top: 1px solid #555;
}
.dev-controls li :is(small, strong) {
	display: block;
}

@media (max-width: 800px) {
	.dev-shell {
		flex-direction: column-reverse;
		gap: 0;
	}
	.dev-phone {
		flex: 1;
		height: auto;
		min-height: 0;
	}
	.dev-tools {
		flex: none;
		max-height: 60%;
		padding: 2px 8px;
		font-size: 12px;
	}
	.dev-tools header button {
		display: block;
		font-size: 12px;
	}
}
