import { generateKeyPairSync, sign } from "node:crypto";
import { APIError, AppStoreServerAPIClient } from "@apple/app-store-server-library";
import Fastify from "fastify";
import jsrsasign from "jsrsasign";

// Apple's verifier requires these extensions on the intermediate and the leaf.
const INTERMEDIATE_EXTENSION = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const LEAF_EXTENSION = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };
const AUTHORITY_EXTENSION = { extname: "basicConstraints", cA: true };

export function generateKeyPair() {
  return generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
}

function createCertificate(name, extensions, issuer) {
  const subject = { name, ...generateKeyPair() };
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${(issuer ?? subject).name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: subject.publicKey,
    cakey: (issuer ?? subject).privateKey,
    sigalg: "SHA256withECDSA",
    ext: extensions,
  });
  return { ...subject, der: Buffer.from(certificate.getEncodedHex(), "hex") };
}

/** Creates a chain of three certificates, and signs payloads with it as the App Store does. */
export function createSigner() {
  const root = createCertificate("Root", [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate("CA", [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = createCertificate("Leaf", [LEAF_EXTENSION], intermediate);
  const header = {
    alg: "ES256",
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString("base64")),
  };

  function signPayload(payload) {
    const parts = [header, payload].map((part) => Buffer.from(JSON.stringify(part)));
    const input = parts.map((part) => part.toString("base64url")).join(".");
    const signature = sign("sha256", Buffer.from(input), {
      key: leaf.privateKey,
      dsaEncoding: "ieee-p1363",
    });
    return `${input}.${signature.toString("base64url")}`;
  }

  return { rootCertificate: root.der, signPayload };
}

/**
 * Serves "Get All Subscription Statuses" on loopback.
 *
 * @param {Record<string, {status?: number, body: object}>} responses By "environment/transactionId".
 */
export async function startMockAppStore(responses) {
  const app = Fastify();
  app.get("/:environment/inApps/v1/subscriptions/:transactionId", ({ params }, reply) => {
    const notFound = { status: 404, body: { errorCode: APIError.TRANSACTION_ID_NOT_FOUND } };
    const { status = 200, body } =
      responses[`${params.environment}/${params.transactionId}`] ?? notFound;
    reply.code(status).send(body);
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  function createClient(environment) {
    // The client has no option for its address. This protected method sends every request.
    class LoopbackClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, query, method, body, headers) {
        return fetch(`${url}/${environment}${path}?${query}`, { method, body, headers });
      }
    }
    return new LoopbackClient(generateKeyPair().privateKey, "key", "issuer", "bundle", environment);
  }

  return { createClient, close: () => app.close() };
}
