const PIN_CODE = /\b\d{6}\b/g;

/** Returns the last six-digit number in `address`, or an empty string. */
export function findPinCode(address: string): string {
  return address.match(PIN_CODE)?.at(-1) ?? '';
}

/**
 * Removes the trailing comma-separated parts of `street` that `localityLabel` repeats, except the first part.
 * `street` defaults to the lead's full address, and the server appends the label to it.
 */
export function removeLocalitySuffix(street: string, localityLabel: string): string {
  const pinCode = findPinCode(localityLabel);
  const normalizePart = (part: string) =>
    part
      .replace(pinCode, '')
      .replace(/[\s.-]/g, '')
      .toLowerCase();
  const repeatedParts = new Set(['', ...localityLabel.split(',').map(normalizePart)]);
  const parts = street.split(',');
  while (parts.length > 1 && repeatedParts.has(normalizePart(parts.at(-1) ?? ''))) {
    parts.pop();
  }
  return parts.join(',');
}
