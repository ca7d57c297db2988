export const SIGNATURE_WIDTH = 1000;
export const SIGNATURE_HEIGHT = 400;
const MAX_SIGNATURE_LENGTH = 16_000;

/** In the units of the signature's box. A point outside it is moved to its edge. */
export type SignaturePoint = { x: number; y: number };

function formatPoint({ x, y }: SignaturePoint): string {
  const clampCoordinate = (value: number, size: number) => Math.min(Math.max(Math.round(value), 0), size - 1);
  return `${clampCoordinate(x, SIGNATURE_WIDTH)} ${clampCoordinate(y, SIGNATURE_HEIGHT)}`;
}

function appendCommands(signature: string, commands: string): string {
  return signature.length + commands.length > MAX_SIGNATURE_LENGTH || signature.endsWith(commands)
    ? signature
    : signature + commands;
}

/** Returns the SVG path `signature` with a new stroke, which is a dot until it is extended. */
export function startStroke(signature: string, point: SignaturePoint): string {
  return appendCommands(signature, `M${formatPoint(point)}L${formatPoint(point)}`);
}

export function extendStroke(signature: string, point: SignaturePoint): string {
  return signature && appendCommands(signature, `L${formatPoint(point)}`);
}
