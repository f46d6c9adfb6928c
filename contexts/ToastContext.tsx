import { createContext, use, useState, type PropsWithChildren } from "react";
import { Toast, type ToastContent } from "@/components/common/Toast";

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
	const [content, setContent] = useState<ToastContent | null>(null);
	return (
		<ToastContext value={setContent}>
			{children}
			{content && <Toast key={content.message} {...content} onDismiss={() => setContent(null)} />}
		</ToastContext>
	);
}

export function useShowToast(): ShowToast {
	const showToast = use(ToastContext);
	if (!showToast) throw new Error("useShowToast requires a ToastProvider");
	return showToast;
}
