/** Appends `opacity` (0 to 1) to a `#RRGGBB` color, for props that take no class name. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
