import ssl
import subprocess


def create_server_context(certificate_path):
    """Write a self-signed certificate for 127.0.0.1 to `certificate_path`, and return its TLS context."""
    key_path = certificate_path.with_suffix(".key")
    command = (
        "openssl req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1"
        " -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(
        [*command.split(), "-keyout", key_path, "-out", certificate_path], check=True, capture_output=True
    )
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, key_path)
    return context
