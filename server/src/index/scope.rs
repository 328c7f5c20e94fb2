use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// One searchable text. When several texts of a verse match equally well, the first is shown.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Hash,
    PartialOrd,
    Ord,
    Deserialize,
    Serialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text_scope", rename_all = "camelCase")]
pub enum TextScope {
    Ar,
    En,
    Ur,
    Roman,
    TafseerEn,
    TafseerUr,
}

impl TextScope {
    pub const ALL: [Self; 6] = [
        Self::Ar,
        Self::En,
        Self::Ur,
        Self::Roman,
        Self::TafseerEn,
        Self::TafseerUr,
    ];

    pub fn is_commentary(self) -> bool {
        matches!(self, Self::TafseerEn | Self::TafseerUr)
    }

    pub fn is_english(self) -> bool {
        matches!(self, Self::En | Self::TafseerEn)
    }
}
