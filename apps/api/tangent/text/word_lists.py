"""English word lists for term extraction."""

_STOP_WORD_TEXT = """
a about above after again against all almost along already also although always am among an and
another any anybody anyone anything are around as at be because been before being below between
both but by can cannot could did do does doing done down during each either else enough etc even
ever every few for from further had has have having he her here hers herself him himself his how
however i if in into is it its itself just let many may me might more most much must my myself
neither no nor not of off often oh ok okay on once only onto or other others our ours ourselves
out over own per perhaps quite rather really s same several shall she should since so some somebody
someone something such than that the their theirs them themselves then there therefore these they
this those though through thus to too toward towards uh um under until up upon us very via was we
were what whatever when where whereas whether which while who whom whose why will with within
without would yeah yes yet you your yours yourself yourselves
"""

STOP_WORDS = frozenset(_STOP_WORD_TEXT.split())

# Everyday words that are indexed, but rarely name the subject of a query.
GENERIC_WORD_TEXT = """
able away back bad become best better call come deal easy feel find get give go good happen help
keep kind know less like look lot make mean name need new one part people put say see seem start
stay stop take tell thing think try turn use want way well
"""

# Each entry is a base form followed by the inflections that a suffix stemmer cannot reduce to it.
# Forms that are also other words ("found", "left", "rose", "saw") are omitted.
_INFLECTION_TEXT = """
arise arose arisen, become became, begin began begun, break broke broken, bring brought,
build built, buy bought, catch caught, child children, choose chose chosen, come came,
draw drew drawn, drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen,
feel felt, fight fought, fly flew flown, foot feet, forget forgot forgotten, freeze froze frozen,
get got gotten, give gave given, go went gone goes, grow grew grown, hear heard, hide hid hidden,
hold held, keep kept, know knew known, lead led, lose lost, make made, man men, mean meant,
meet met, mouse mice, pay paid, ride rode ridden, run ran, say said, see seen, seek sought,
sell sold, send sent, sing sang sung, sink sank sunk, sleep slept, speak spoke spoken,
spend spent, stand stood, steal stole stolen, strike struck, take took taken, teach taught,
tell told, throw threw thrown, tooth teeth, understand understood, wear wore worn, win won,
woman women, write wrote written
"""

IRREGULAR_FORMS = {
    form: base
    for base, *forms in (entry.split() for entry in _INFLECTION_TEXT.split(","))
    for form in forms
}
