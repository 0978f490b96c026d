"""Corrects what eSpeak, which turns spelling into sounds for the voice, gets wrong."""

import re

RESPELLINGS = {
    r"^read \(past\)": "red",
    r"^close \(near\)": "cloass",
    r"\b([Ll])ive\b": r"\1iv",
    r"^use$": "yooz",
    r"^a$": "uh",
    r"^than$": "[[ðˈan]]",
    r"\bMs\b": "Miz",
    r"\bPE\b": "pee-ee",
    r"\bPLA\b": "pee-ell-eigh",
    r"\bIT\b": "eye-tee",
    r" ?\.\.\.": "",
}

SOUNDS = {
    "ɔːtʌm": "ɔːtəm",
    "ɛlkʌm": "ɛlkəm",
    "andsʌm": "ansəm",
    "ɪkˌʌlti": "ɪkəlti",
    "ɪntɹɛst": "ɪntɹəst",
    "dɪsnˈɪland": "dˈɪznɪlˌand",
    "mˈantiz": "mˈantɪs",
    "snˈəʊmən": "snˈəʊman",
    "tɹˈaʊsəz": "tɹˈaʊzəz",
    "zˈʊkiːpə": "zˈuːkiːpə",
    "hˈɔːɹeɪ": "hʊɹˈeɪ",
    "wˈuːf": "wˈʊf",
    "jˈɛh": "jˈeə",
    "mˈakaʊ": "məkˈaʊ",
    "jˈuːən": "juːˈɑːn",
    "dʒˌaɪəɹˈəʊzi": "dʒjˈaʊdzə",
    "tˈeɪkənˌɔːt": "tˈaɪkənˌɔːt",
    "aʊnt tˈeɪʃən": "aʊnt tˈaɪʃˈan",
    "dʒˈɪŋɡaŋʃən": "dʒˈɪŋɡˈaŋʃˈan",
    "ʒjˈuːhaɪ": "dʒˈuːhˈaɪ",
    "tˈɜːpan": "tʊəpˈɑːn",
}

PATTERNS = {
    # The sounds are British and the voice American, so it has to guess where an r or a short a belongs.
    r"(?<=k.)ɑː(?=nt\b)|(?<=n.)ɑː(?=n[əɐ])": "a",
    r"(?<=sk.ɑː)(?=f)": "ɹ",
    r"(?<=ɡɹˈan)d?mˌ?ɑː": "mɒ",
    r"(?<=kˈəʊl|ɡˈɑːl|ˈaʊdz)[əɐ]ɹ?": "ʌ",
    # Stress on "teen" is what tells fifteen from fifty.
    r"ˈ(ɜː|ɔː|ɪf|ɪks|ɛvən|eɪ|aɪn)tˌ?iːn": r"ˌ\1tˈiːn",
    r"(?<=w)([ˈˌ]?)ɒn(?![td])": r"\1ʌn",
}


def respelled(text: str) -> str:
    for pattern, spelling in RESPELLINGS.items():
        text = re.sub(pattern, spelling, text)
    return text


def corrected(phonemes: str) -> str:
    for wrong, right in SOUNDS.items():
        phonemes = phonemes.replace(wrong, right)
    for pattern, right in PATTERNS.items():
        phonemes = re.sub(pattern, right, phonemes)
    # A word said by itself is stressed, even one that is weak in a sentence.
    return phonemes if "ˈ" in phonemes else re.sub(r"ˌ?(?=[aeiuɐɑɒɔəɛɜɪʊʌ])", "ˈ", phonemes, count=1)
