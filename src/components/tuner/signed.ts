/** Whole cents with their sign: "+2", "0" or "−25". */
export function signed(cents: number): string {
  const whole = Math.round(cents);
  if (whole === 0) return '0';
  return whole > 0 ? `+${whole}` : `−${-whole}`;
}
