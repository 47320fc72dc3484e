import { generateKeyPairSync, X509Certificate } from 'node:crypto'
import { SignJWT } from 'jose'
import jsrsasign from 'jsrsasign'

/** Apple's verifier requires these extensions. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const LEAF_OID = '1.2.840.113635.100.6.11.1'
const CA_EXTENSION = { extname: 'basicConstraints', cA: true }

const createMarkerExtension = (oid) => ({ extname: oid, extn: '0500' })

function issueCertificate(name, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const signer = issuer ?? { name, privateKey }
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: '260101000000Z',
    notafter: '400101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  })
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw }
}

/** Creates a new root, intermediate and leaf certificate, and signs data as the App Store does. */
export function createCertificateChain() {
  const root = issueCertificate('Test root', [CA_EXTENSION])
  const intermediate = issueCertificate(
    'Test intermediate',
    [CA_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)],
    root,
  )
  const leaf = issueCertificate('Test leaf', [createMarkerExtension(LEAF_OID)], intermediate)
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'))
  return {
    rootCertificate: root.der,
    signPayload: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  }
}
