use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// One searchable text. The declaration order is the order of preference when several texts of a
/// verse match equally well.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, Deserialize, Serialize, ToSchema,
)]
#[serde(rename_all = "camelCase")]
pub enum TextScope {
    Ar,
    En,
    Ur,
    Roman,
    TafseerEn,
    TafseerUr,
}

/// The texts that a request searches.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SearchScope {
    Ar,
    En,
    Ur,
    Roman,
    TafseerEn,
    TafseerUr,
    #[default]
    All,
}
