import { useRef, type MouseEvent, type PropsWithChildren } from "react";

const MAX_CLICK_DISTANCE_PX = 10;

/** A phone cancels a press that becomes a swipe, whereas a mouse drag still ends in a click. */
export function PhoneFrame({ children }: PropsWithChildren) {
	const pointerDownX = useRef(0);

	function suppressClickAfterDrag(event: MouseEvent): void {
		const isFromPointer = event.detail > 0;
		if (isFromPointer && Math.abs(event.clientX - pointerDownX.current) > MAX_CLICK_DISTANCE_PX)
			event.stopPropagation();
	}

	return (
		<main
			className="dev-phone"
			onPointerDownCapture={(event) => (pointerDownX.current = event.clientX)}
			onClickCapture={suppressClickAfterDrag}
		>
			{children}
		</main>
	);
}
