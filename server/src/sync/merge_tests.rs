use std::fmt::Debug;

use proptest::{prelude::*, test_runner::RngSeed};
use serde_json::{Value, json};

use super::{Book, Note, record::Record};

/// The app's tests run the same file.
const VECTORS: &str = include_str!("../../tests/merge_vectors.json");

fn load_vectors(kind: &str) -> Value {
    serde_json::from_str::<Value>(VECTORS).unwrap()[kind].take()
}

fn build_record<R: Record>(base: &Value, overrides: &Value) -> R {
    let mut fields = base.as_object().unwrap().clone();
    fields.extend(overrides.as_object().unwrap().clone());
    serde_json::from_value(fields.into()).unwrap()
}

fn assert_vectors<R: Record + Debug>(kind: &str) {
    let vectors = load_vectors(kind);
    let cases = vectors["cases"].as_array().unwrap();
    assert!(!cases.is_empty());
    for case in cases {
        let [stored, incoming, expected]: [R; 3] = ["stored", "incoming", "expected"]
            .map(|role| build_record(&vectors["base"], &case[role]));
        assert_eq!(stored.merge(&incoming), expected, "{}", case["name"]);
    }
}

#[test]
fn book_merge_matches_shared_vectors() {
    assert_vectors::<Book>("books");
}

#[test]
fn note_merge_matches_shared_vectors() {
    assert_vectors::<Note>("notes");
}

prop_compose! {
    /// Small ranges make ties frequent. Equal content keys imply equal text, as on an eReader.
    fn generate_note()(
        [modified_at, imported_at, favorite_changed_at, deleted_changed_at] in [0..3, 0..3, 0..3, 0..3],
        [has_chapter, has_color, favorite, deleted] in any::<[bool; 4]>(),
    ) -> Note {
        build_record(&load_vectors("notes")["base"], &json!({
            "highlight": format!("modified at {modified_at}, imported at {imported_at}"),
            "chapter": has_chapter.then_some("One"),
            "color": has_color.then_some("blue"),
            "modifiedAt": modified_at,
            "importedAt": imported_at,
            "favorite": favorite,
            "favoriteChangedAt": favorite_changed_at,
            "deleted": deleted,
            "deletedChangedAt": deleted_changed_at,
        }))
    }
}

prop_compose! {
    fn generate_book()(
        [title, updated_at, deleted_changed_at] in [0..3, 0..3, 0..3],
        cover in proptest::option::of(0..3),
        [has_fallback_title, deleted] in any::<[bool; 2]>(),
    ) -> Book {
        build_record(&load_vectors("books")["base"], &json!({
            "title": format!("Title {title}"),
            "hasFallbackTitle": has_fallback_title,
            "coverHash": cover.map(|cover| format!("{cover:064}")),
            "updatedAt": updated_at,
            "deleted": deleted,
            "deletedChangedAt": deleted_changed_at,
        }))
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn note_merge_is_idempotent(stored in generate_note(), incoming in generate_note()) {
        let merged = stored.merge(&incoming);
        prop_assert_eq!(merged.merge(&incoming), merged);
    }

    #[test]
    fn note_merge_converges_in_any_order(
        first in generate_note(),
        second in generate_note(),
        third in generate_note(),
    ) {
        let merged = first.merge(&second).merge(&third);
        prop_assert_eq!(&third.merge(&second).merge(&first), &merged);
        prop_assert_eq!(&second.merge(&first.merge(&third)), &merged);
    }

    #[test]
    fn book_merge_is_idempotent(stored in generate_book(), incoming in generate_book()) {
        let merged = stored.merge(&incoming);
        prop_assert_eq!(merged.merge(&incoming), merged);
    }

    #[test]
    fn merged_book_wins_against_the_stored_book(stored in generate_book(), incoming in generate_book()) {
        let merged = stored.merge(&incoming);
        prop_assert_eq!(merged.merge(&stored), merged);
    }
}
