use std::{ops::Range, sync::Arc};

use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, DnType, IsCa, KeyPair, date_time_ymd,
};
use rustls::{ServerConfig, crypto::aws_lc_rs::default_provider};

pub struct TlsIdentity {
    pub root_certificate_pem: String,
    pub server_config: Arc<ServerConfig>,
}

impl TlsIdentity {
    /// Creates a new authority and its certificate for `host_name`.
    pub fn generate(host_name: &str, valid_years: Range<i32>) -> Self {
        let mut root_parameters = CertificateParams::default();
        root_parameters.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
        root_parameters
            .distinguished_name
            .push(DnType::CommonName, "Test authority");
        let root =
            CertifiedIssuer::self_signed(root_parameters, KeyPair::generate().unwrap()).unwrap();

        let mut parameters = CertificateParams::new([host_name.to_owned()]).unwrap();
        parameters.not_before = date_time_ymd(valid_years.start, 1, 1);
        parameters.not_after = date_time_ymd(valid_years.end, 1, 1);
        let key = KeyPair::generate().unwrap();
        let certificate = parameters.signed_by(&key, &root).unwrap();

        let server_config = ServerConfig::builder_with_provider(Arc::new(default_provider()))
            .with_safe_default_protocol_versions()
            .unwrap()
            .with_no_client_auth()
            .with_single_cert(
                vec![certificate.der().clone()],
                key.serialize_der().try_into().unwrap(),
            )
            .unwrap();
        Self {
            root_certificate_pem: root.pem(),
            server_config: Arc::new(server_config),
        }
    }
}
