import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

/** Validates the persisted slice. */
export const watchSchema = v.object({});

export const watchSlice = createSlice({ name: "watch", initialState: {}, reducers: {} });
