use serde_json::json;

use crate::support::{TestApp, wireless::build_device_info};

#[tokio::test]
async fn eligibility_depends_on_model_firmware_and_kernel() {
    let app = TestApp::start().await;
    let client = app.create_client("");
    let clara = Some("Kobo Clara HD");
    for (model_number, firmware, kernel, reader_model, reason) in [
        (376, "4.23.15505", "4.1.15", clara, None),
        (376, "4.100.1", "4.10.0-gabc+", clara, None),
        (376, "4.23.15504", "4.1.15", clara, Some("firmwareTooOld")),
        (376, "4.9.99999", "4.1.15", clara, Some("firmwareTooOld")),
        (376, "", "4.1.15", clara, Some("firmwareTooOld")),
        (376, "5.0.175773", "4.1.15", clara, Some("firmwareTooNew")),
        (376, "4.38.21908", "3.0.35+", clara, Some("kernelTooOld")),
        (376, "4.38.21908", "unknown", clara, Some("kernelTooOld")),
        (
            375,
            "5.0.0",
            "3.0.35",
            Some("Kobo Aura Edition 2"),
            Some("unsupportedModel"),
        ),
        (385, "4.38.21908", "4.1.15", None, Some("unsupportedModel")),
    ] {
        let device = build_device_info(model_number, firmware, kernel);

        let response = client.post("/wireless/eligibility", device.clone()).await;

        let expected =
            json!({ "eligible": reason.is_none(), "readerModel": reader_model, "reason": reason });
        assert_eq!(response.expect_json(), expected, "{device}");
    }
}

#[tokio::test]
async fn every_eligible_model_has_a_name() {
    let app = TestApp::start().await;
    let client = app.create_client("");
    let mut eligible_numbers = Vec::new();
    for model_number in 370..400 {
        let device = build_device_info(model_number, "4.46.23836", "4.9.77");
        let response = client
            .post("/wireless/eligibility", device)
            .await
            .expect_json();
        if response["eligible"] == true && response["readerModel"].is_string() {
            eligible_numbers.push(model_number);
        }
    }

    let expected = [
        376, 377, 378, 379, 380, 382, 383, 384, 386, 387, 388, 389, 390, 391, 393, 395,
    ];
    assert_eq!(eligible_numbers, expected);
}

#[tokio::test]
async fn overlong_field_is_refused() {
    let app = TestApp::start().await;
    let device = build_device_info(390, &format!("4.46.23836{}", "x".repeat(55)), "4.9.77");

    let response = app
        .create_client("")
        .post("/wireless/eligibility", device)
        .await;

    response.expect_error(400, "invalidRequest");
}
