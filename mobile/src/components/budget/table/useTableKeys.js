/** A tablet tells the app of neither Ctrl+Z nor a paste. See the web's twin. */
export function useTableKeys() {}
