/** Unlike `text.length`, counts a surrogate pair once, as the server does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
