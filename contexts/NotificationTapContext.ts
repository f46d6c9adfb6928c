import { createContext } from "react";

/** The number of notifications tapped since launch. */
export const NotificationTapContext = createContext(0);
