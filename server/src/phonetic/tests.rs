use super::*;

/// Keys in the format of `buildPhoneticKey`.
const KEYS: [&str; 9] = [
    "bismI AlahI ALrahmanI ALrahimI",
    "AlhamdU lilahI rabI AlalaminA",
    "ALrahmanI ALrahimI",
    "malikI iaumI ALdinI",
    "gairI AlmagvubI alaihim uala ALvalinA",
    "uailUN iaumaizIN lilmukazibinA",
    "uakulu lahum kaulAN maQrufAN",
    "kul huA AlahU ahadUN",
    "uahabA lakA miN ladunkA rahmaTHAN",
];

fn search_verses(keys: &[&str], query: &str) -> Vec<usize> {
    let page = PhoneticIndex::new(keys).search(query, 0, usize::MAX);
    page.matches.iter().map(|item| item.verse_index).collect()
}

fn search_first_match(query: &str) -> (usize, Range<usize>) {
    let best = PhoneticIndex::new(&KEYS)
        .search(query, 0, 1)
        .matches
        .remove(0);
    (best.verse_index, best.word_range)
}

#[test]
fn reports_the_words_of_a_match() {
    assert_eq!(search_first_match("lilahirabi"), (1, 1..3));
}

#[test]
fn matches_with_or_without_optional_letters() {
    assert_eq!(
        search_first_match("uailuniaumaizinlilmukazibina"),
        (5, 0..3)
    );
    assert_eq!(search_first_match("uailuiaumaizilmukazibin"), (5, 0..3));
}

#[test]
fn matches_ta_marbuta_as_h() {
    assert_eq!(search_first_match("ladunkarahmah"), (8, 3..5));
}

#[test]
fn matches_z_to_dad() {
    assert_eq!(search_first_match("ualazalin"), (4, 3..5));
}

#[test]
fn matches_e_to_a() {
    assert_eq!(search_first_match("uekululehumkaulemarufa"), (6, 0..4));
}

#[test]
fn matches_o_to_u() {
    assert_eq!(search_first_match("kulhoualahoahad"), (7, 0..4));
}

#[test]
fn tolerates_a_mistyped_consonant() {
    assert_eq!(search_first_match("alhamdukilahirabilalamin"), (1, 0..4));
}

#[test]
fn matches_a_query_without_vowels_as_a_skeleton() {
    assert_eq!(search_verses(&KEYS, "rhmn"), [0, 2]);
}

#[test]
fn reports_a_phrase_that_crosses_a_verse_end_in_its_first_verse() {
    assert_eq!(search_first_match("arahmanirahimalikiaumidin"), (2, 0..2));
}

#[test]
fn omits_the_verse_before_a_match_at_the_start_of_a_verse() {
    assert_eq!(search_verses(&KEYS, "malikiaumidin"), [3]);
}

#[test]
fn ranks_an_exact_match_before_another_vowel() {
    assert_eq!(search_verses(&["kafirunA", "kafirinA"], "kafirin"), [1, 0]);
}

#[test]
fn ranks_a_whole_word_before_part_of_a_word() {
    assert_eq!(search_verses(&["kitabuhum", "kitabU"], "kitab"), [1, 0]);
}

#[test]
fn ranks_an_attached_particle_before_another_prefix() {
    assert_eq!(search_verses(&["mukitabU", "uabilkitabI"], "kitab"), [1, 0]);
}

#[test]
fn finds_nothing_for_random_letters() {
    assert!(search_verses(&KEYS, "xkzofjebt").is_empty());
}

#[test]
fn finds_nothing_for_a_query_without_letters() {
    assert!(search_verses(&KEYS, "٢ 2:255").is_empty());
}

#[test]
fn finds_nothing_in_an_empty_index() {
    assert!(search_verses(&[], "rahman").is_empty());
}

#[test]
fn counts_an_empty_word_in_word_indexes() {
    let page = PhoneticIndex::new(&["baQdA  samiahU"]).search("samiahu", 0, 1);
    assert_eq!(page.matches[0].word_range, 2..3);
}

#[test]
fn ignores_letters_past_the_maximum_query_length() {
    let key = ["kitabun"; 30].join(" ");
    let query = key.replace(' ', "") + &"xj".repeat(1000);
    assert_eq!(search_verses(&[&key], &query), [0]);
}

#[test]
fn pages_cover_every_match_once_in_quran_order() {
    let index = PhoneticIndex::new(&[KEYS[3]; 500]);
    let verse_indexes: Vec<usize> = (0..500)
        .step_by(20)
        .flat_map(|offset| index.search("malikiaumidin", offset, 20).matches)
        .map(|item| item.verse_index)
        .collect();
    assert_eq!(verse_indexes, Vec::from_iter(0..500));
}

#[test]
fn keeps_the_total_at_an_offset_past_the_end() {
    let expected = PhoneticPage {
        total: 1,
        matches: Vec::new(),
    };
    assert_eq!(
        PhoneticIndex::new(&KEYS).search("malikiaumidin", 20, 20),
        expected
    );
}

/// Segments of `KEYS` hold about 8 letters, so most of these phrases span several.
#[test]
fn every_run_of_words_finds_itself() {
    let index = PhoneticIndex::new(&KEYS);
    for (verse_index, key) in KEYS.iter().enumerate() {
        let words: Vec<&str> = key.split(' ').collect();
        for start in 0..words.len() - 1 {
            for end in start + 2..=words.len() {
                let query = words[start..end].concat().to_ascii_lowercase();
                let expected = PhoneticMatch {
                    verse_index,
                    word_range: start..end,
                };
                let page = index.search(&query, 0, KEYS.len());
                assert!(page.matches.contains(&expected), "{query}: {page:?}");
            }
        }
    }
}
