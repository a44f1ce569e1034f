import { generateKeyPairSync, sign, verify } from 'node:crypto';
import { pdfFile } from './files';

const KEY_BITS = 2048;
/** The DER header of an octet string as long as the key. */
const WRAPPER = '04820100';
const ROOM = `<${'0'.repeat(WRAPPER.length + KEY_BITS / 4)}>`;
const RANGE_ROOM = `[${' '.repeat(40)}]`;
const STAMP = '0 0 1 rg 0 0 420 100 re f';

/** What a signing program appends: the changed catalogue and page, and a visible signature field. */
const addedObjects = {
  1: '<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [7 0 R] /SigFlags 3 >> >>',
  5: `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 6 0 R /Annots [7 0 R]
    /Resources << /Font << /Plain 3 0 R /Bold 4 0 R >> >> >>`,
  7: `<< /Type /Annot /Subtype /Widget /FT /Sig /T (Notary) /F 132 /P 5 0 R /V 8 0 R
    /Rect [0 0 420 100] /AP << /N 9 0 R >> >>`,
  8: `<< /Type /Sig /Filter /Adobe.PPKLite /SubFilter /adbe.x509.rsa_sha1
    /ByteRange ${RANGE_ROOM} /Contents ${ROOM} >>`,
  9: `<< /Subtype /Form /BBox [0 0 420 100] /Length ${STAMP.length} >>\nstream\n${STAMP}\nendstream`,
};

function withAddedObjects(original: string) {
  let body = original;
  let table = 'xref\n';
  for (const [number, object] of Object.entries(addedObjects)) {
    table += `${number} 1\n${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${number} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `<< /Size 10 /Root 1 0 R /Prev ${original.indexOf('xref')} >>`;
  return `${body}${table}trailer\n${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}

/**
 * A PDF that was signed elsewhere, with a blue stamp across the foot of its page. The RSA
 * signature covers every byte but its own, and comes with no certificate.
 */
export function signedPdfFile() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: KEY_BITS });
  const unsigned = withAddedObjects(pdfFile().bytes.toString('latin1'));
  const from = unsigned.indexOf(ROOM);
  const to = from + ROOM.length;
  const range = `[0 ${from} ${to} ${unsigned.length - to}]`.padEnd(RANGE_ROOM.length);
  const bytes = Buffer.from(unsigned.replace(RANGE_ROOM, range), 'latin1');

  const covered = (file: Buffer) => Buffer.concat([file.subarray(0, from), file.subarray(to)]);
  bytes.write(WRAPPER + sign('sha256', covered(bytes), privateKey).toString('hex'), from + 1);

  function signatureHoldsIn(file: Buffer) {
    const written = file.toString('latin1', from + 1 + WRAPPER.length, to - 1);
    return verify('sha256', covered(file), publicKey, Buffer.from(written, 'hex'));
  }
  return { name: 'notarised.pdf', bytes, signatureHoldsIn };
}
