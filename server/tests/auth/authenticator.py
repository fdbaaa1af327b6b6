import hashlib
import json
import secrets

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
ATTESTED_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """A WebAuthn authenticator with one ES256 credential."""

    def __init__(self, origin="https://localhost"):
        self.origin = origin
        self.flags = USER_PRESENT | USER_VERIFIED
        # Synced passkeys always report 0.
        self.sign_count = 0
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(20)

    def create_credential(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        aaguid = bytes(16)
        authenticator_data = (
            self._build_header(options["rp"]["id"], self.flags | ATTESTED_CREDENTIAL_DATA)
            + aaguid
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_header(options["rpId"], self.flags)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def sign_up(self, client):
        return self.register_at(client, "/auth/passkey/register")

    def register_at(self, client, path):
        options = client.post(f"{path}/options").json()
        return client.post(path, json=self.create_credential(options))

    def sign_in(self, client):
        options = client.post("/auth/passkey/assert/options").json()
        return client.post("/auth/passkey/assert", json=self.get_assertion(options))

    def _build_header(self, relying_party_id, flags):
        relying_party_hash = hashlib.sha256(relying_party_id.encode()).digest()
        return relying_party_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def _build_client_data(self, ceremony_type, options):
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _build_credential(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "rawId": bytes_to_base64url(self.credential_id),
            "type": "public-key",
            "clientExtensionResults": {},
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
