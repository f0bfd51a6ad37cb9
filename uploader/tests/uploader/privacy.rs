use crate::create_fixture;
use crate::support::volume::PRIVATE_MARKER;

#[test]
fn account_tokens_serial_number_and_book_text_stay_on_the_device() {
    let (server, volume) = create_fixture();

    volume.sync();

    let requests = server.take_requests("");
    assert_eq!(requests.len(), 2);
    for request in requests {
        let text = request.head + &String::from_utf8_lossy(&request.body);
        assert!(!text.contains(PRIVATE_MARKER), "{text}");
    }
}

#[test]
fn book_without_notes_stays_on_the_device() {
    let (server, volume) = create_fixture();
    volume.add_book("unannotated-book", &[] as &[&str]);

    volume.sync();

    let requests = server.take_requests("");
    assert_eq!(
        requests[0].parse_json()["batches"]
            .as_array()
            .unwrap()
            .len(),
        1
    );
    for request in requests {
        assert!(!String::from_utf8_lossy(&request.body).contains("unannotated-book"));
    }
}
