import { createContext, use, useCallback, useState, type PropsWithChildren } from "react";
import { Toast, type ToastContent } from "@/components/common/Toast";

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
	const [toast, setToast] = useState<{ id: number; content: ToastContent } | null>(null);
	// A new id remounts the toast, which restarts its timer.
	const showToast = useCallback<ShowToast>(
		(content) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, content })),
		[],
	);
	return (
		<ToastContext value={showToast}>
			{children}
			{toast && <Toast key={toast.id} {...toast.content} onDismiss={() => setToast(null)} />}
		</ToastContext>
	);
}

export function useShowToast(): ShowToast {
	const showToast = use(ToastContext);
	if (!showToast) throw new Error("useShowToast requires a ToastProvider");
	return showToast;
}
