import { createContext } from "react";

/**
 * The number of notifications tapped since launch. A tab that notifications open uses it as its
 * page's key, which resets the scroll offset so that the status is in view.
 */
export const NotificationTapContext = createContext(0);
