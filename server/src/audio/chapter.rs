const CHAPTER_COUNT: u8 = 114;

/// Verses per chapter in the Hafs numbering.
const VERSE_COUNTS: [u16; CHAPTER_COUNT as usize] = [
    7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135,
    112, 78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85, 54, 53, 89,
    59, 37, 35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29, 22, 24, 13, 14, 11, 11, 18, 12, 12, 30,
    52, 52, 44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36, 25, 22, 17, 19, 26, 30, 20, 15,
    21, 11, 8, 8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
];

/// A chapter number from 1 to 114.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct Chapter(u8);

impl Chapter {
    pub fn all() -> impl Iterator<Item = Self> {
        (1..=CHAPTER_COUNT).map(Self)
    }

    /// Accepts only the exact name, so each file has one URL: "36.mp3", not "036.mp3".
    pub fn from_audio_file_name(file_name: &str) -> Option<Self> {
        Self::all().find(|chapter| chapter.audio_file_name() == file_name)
    }

    pub fn number(self) -> u8 {
        self.0
    }

    pub fn verse_count(self) -> u16 {
        VERSE_COUNTS[usize::from(self.0 - 1)]
    }

    pub fn audio_file_name(self) -> String {
        format!("{}.mp3", self.0)
    }

    pub fn timings_file_name(self) -> String {
        format!("{}.timings.json", self.0)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn verse_counts_add_up_to_6236() {
        assert_eq!(Chapter::all().map(Chapter::verse_count).sum::<u16>(), 6236);
    }
}
