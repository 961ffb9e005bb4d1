import { createContext, use } from "react";

/** `I18nManager` learns of a new direction only at a reload, so components read it from here. */
export const RtlContext = createContext(false);

export const useRtl = () => use(RtlContext);
