export function LinkBarcodeButton() {
  return null;
}
