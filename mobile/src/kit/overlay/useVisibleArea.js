const WHOLE_WINDOW = { flex: 1 };

/** The style of a box that fills the window. On phones the sheet itself avoids the keyboard. */
export const useVisibleArea = () => WHOLE_WINDOW;
