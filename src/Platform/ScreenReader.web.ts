/** A browser announces the element that shows the text, by its `role` of "alert" or "status". */
export function announce(): void {}
