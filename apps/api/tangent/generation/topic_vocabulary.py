"""Words that indicate each topic. They are matched by stem, so one form of a word is enough."""

TOPIC_KEYWORDS: dict[str, str] = {
    "philosophy": """
        philosophy philosopher philosophical ethics ethical moral morality virtue stoic stoicism
        metaphysics epistemology existential existentialism wisdom soul justice liberty socrates
        plato aristotle kant nietzsche seneca epictetus confucius buddhism buddhist taoism
        utilitarian doctrine conscience paradox mankind skepticism enlightenment theology
        spiritual spirituality mortality
    """,
    "science": """
        science scientist scientific physics physicist chemistry chemical biology biologist
        astronomy astronomer planet galaxy telescope quantum molecule atom particle gravity
        evolution species genetic gene genome dna climate ecology ecosystem ocean geology fossil
        mathematics mathematical mathematician math theorem equation probability polynomial algebra
        calculus geometry laboratory hypothesis nasa orbit solar carbon microbe bacteria wildlife
        neuroscience neuroscientist mammal biodiversity glacier volcano cosmos asteroid emissions
        coral insect renewable fusion
    """,
    "history": """
        history historian historical ancient medieval empire emperor dynasty century war
        archaeology archaeologist archaeological colonial colony renaissance revolution conquest
        civilization roman pharaoh monarchy treaty army battle slavery antiquity ancestor
        prehistoric reign soldier military
    """,
    "mindset": """
        mindset resilience resilient courage optimism optimist gratitude attitude perseverance
        grit confidence mindfulness meditation meditate adversity failure fear hope joy calm
        acceptance purpose curiosity happiness contentment tranquillity vulnerability regret
        ambition inspiration
    """,
    "productivity": """
        productivity procrastination procrastinate schedule deadline prioritize priority workflow
        efficiency distraction multitasking routine habit calendar inbox checklist concentration
        timetable burnout delegate meetings workday
    """,
    "psychology": """
        psychology psychologist psychological cognitive cognition bias emotion behavior behaviour
        memory brain neuroscience neuroscientist therapy therapist trauma anxiety depression
        personality perception empathy motivation subconscious unconscious loneliness grief
        psychiatrist addiction mental intuition
    """,
    "self-improvement": """
        habit discipline goal advice coach coaching mentor skill career relationship friendship
        parenting willpower improvement simplify simplicity fulfillment fulfilling wellbeing
        communicate apologize negotiate dating marriage graduate
    """,
    "art": """
        art artist artistic painting painter sculpture sculptor museum gallery architecture
        architect designer music musician composer orchestra song singer poetry poet poem novelist
        literature theater theatre dance dancer film filmmaker cinema photography photographer
        creativity illustration illustrator aesthetic typography album opera canvas
    """,
    "business": """
        business entrepreneur entrepreneurship startup founder company market marketing customer
        revenue profit investor investment finance financial economy economics economist ceo
        leadership employee workplace sales pricing brand advertising capitalism corporate
        currency bank money monetization saas commerce industry payment wealth trade hiring
    """,
    "health": """
        health healthy healthcare medicine medical doctor physician patient disease cancer
        nutrition diet exercise fitness sleep vaccine virus infection hospital surgery surgeon
        immune wellness symptom clinical drug pandemic diabetes obesity longevity hormone muscle
        illness nurse diagnosis menopause
    """,
    "culture": """
        culture cultural society tradition religion ritual language linguist politics political
        democracy government election community identity gender racism activist journalism
        journalist media sport game tournament championship festival cuisine fashion comedy
        comedian television immigrant refugee indigenous mythology folklore travel
    """,
    "technology": """
        technology tech technologist software hardware computer programmer programming developer
        code coding algorithm internet web app ai robot robotics digital data database server
        encryption cryptography cryptographic cryptocurrency bitcoin blockchain engineer
        smartphone browser javascript python css api linux neural chatbot llm cybersecurity
        hacker automation compiler protocol rss silicon
    """,
}

# Apple Podcasts categories and common library subjects that contain no keyword of their topic.
CATEGORY_TOPICS: dict[str, str] = {
    "self-improvement": "self-improvement",
    "self-help": "self-improvement",
    "conduct of life": "self-improvement",
    "how to": "self-improvement",
    "time management": "productivity",
    "management": "business",
    "design": "art",
    "books": "art",
    "fiction": "art",
    "nature": "science",
    "news": "culture",
    "leisure": "culture",
}
