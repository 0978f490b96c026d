"""Reads {text: file} as JSON and records each text, again and again until Whisper hears it right."""

import json
import random
import re
import sys
from collections import deque
from dataclasses import dataclass
from difflib import SequenceMatcher
from multiprocessing import Pool
from pathlib import Path
from tempfile import TemporaryDirectory

from listener import MARGIN_SECONDS, Listener, convert
from voice import RATE, Voice, write_mp3

WORKERS = 2
# Who listens to each take. The larger model is three times slower, so it hears only what the smaller one doubts.
LISTENERS = ["whisper-base"] * 2 + ["whisper-small"] * 6
# With one more clip, a batch still fits the 30 seconds that Whisper hears at once.
BATCH_SECONDS = 25
WHISPER_SPELLINGS = {
    r"[:.]00\b": "",
    r"(?<=\d)[:.](?=\d\d)": " ",
    r"\$(\d+)": r"\1 dollars",
    r"\b([Mm])om": r"\1um",
    r"avorite": "avourite",
    r"meter": "metre",
    r"hey are\b": "hey're",
    r"\b(A|Use)\b": lambda word: word[0].lower(),
}


@dataclass
class Line:
    text: str
    file: Path
    takes: int = 0
    likeness: float = -1
    heard: str = ""
    mp3: bytes = b""


def sounds(voice: Voice, text: str) -> str:
    """Texts are compared by sound, so that "pair" confirms "pear" and "6" confirms "six"."""
    for pattern, spelling in WHISPER_SPELLINGS.items():
        text = re.sub(pattern, spelling, text)
    words = re.findall(r"\w+ \(\w+\)|[\w']+(?:,\d{3})*", text)
    phonemes = "".join(phonemes for word in words for phonemes in voice.phonemes(word))
    return re.sub(r"[ˈˌ ʲ]", "", phonemes)


def record_batch(voice: Voice, waiting: deque[Line], folder: Path) -> dict[Path, Line]:
    batch, seconds = {}, 0.0
    while waiting and seconds < BATCH_SECONDS:
        line = waiting.popleft()
        audio = voice.say(line.text, line.takes)
        take = folder / line.file.name
        write_mp3(audio, take, is_one_word=" " not in line.text)
        line.takes += 1
        batch[take] = line
        seconds += len(audio) / RATE + 2 * MARGIN_SECONDS
    return batch


def record_round(voice: Voice, listener: Listener, lines: list[Line], folder: Path) -> None:
    # In a list's own order, Whisper could guess a word from its neighbours.
    waiting = deque(random.sample(lines, len(lines)))
    while waiting:
        batch = record_batch(voice, waiting, folder)
        for (take, line), heard in zip(batch.items(), listener.hear(list(batch))):
            likeness = SequenceMatcher(None, sounds(voice, line.text), sounds(voice, heard)).ratio()
            if likeness > line.likeness:
                line.likeness, line.heard, line.mp3 = likeness, heard, take.read_bytes()
            if likeness == 1:
                line.file.write_bytes(line.mp3)


def record(lines: list[Line]) -> list[Line]:
    voice = Voice()
    doubted = lines
    for model in LISTENERS:
        with TemporaryDirectory() as takes:
            record_round(voice, Listener(model), doubted, Path(takes))
        doubted = [line for line in doubted if line.likeness < 1]
    for line in doubted:
        line.file.write_bytes(line.mp3)
        print(f'Listen to {line.file.name}: "{line.text}" was heard as "{line.heard}"', flush=True)
    return lines


if __name__ == "__main__":
    asked = [Line(text, Path(file)) for text, file in json.load(sys.stdin).items()]
    for name in LISTENERS:
        convert(name)
    with Pool(WORKERS) as pool:
        wanted = sum(pool.map(record, [asked[worker::WORKERS] for worker in range(WORKERS)]), [])
    confirmed = [line for line in wanted if line.likeness == 1]
    at_once = sum(line.takes == 1 for line in confirmed)
    print(f"Recorded {len(wanted)} clips. Whisper confirmed {len(confirmed)}, {at_once} of them at the first take.")
