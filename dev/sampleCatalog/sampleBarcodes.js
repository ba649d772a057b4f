/** Barcodes of the featured sample bars, in 952, the GS1 prefix for demonstrations. */
export const SAMPLE_BARCODES = {
  sambirano: '9520000000011',
  piura: '9520000000028',
  kokoaKamili: '9520000000035',
  hazelnutMilk: '9520000000042',
  unscored: '9520000000059',
};

/** Valid, and on no bar of the sample catalog. */
export const UNKNOWN_BARCODE = '9529999999993';
