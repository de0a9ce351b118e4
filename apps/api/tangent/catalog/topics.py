"""The topics that users pick as interests and that items are tagged with."""

TOPIC_NAMES: dict[str, str] = {
    "philosophy": "Philosophy",
    "science": "Science",
    "history": "History",
    "mindset": "Mindset",
    "productivity": "Productivity",
    "psychology": "Psychology",
    "self-improvement": "Self-improvement",
    "art": "Art",
    "business": "Business",
    "health": "Health",
    "culture": "Culture",
    "technology": "Technology",
}
