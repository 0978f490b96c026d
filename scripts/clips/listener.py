"""Transcribes clips with Whisper, which is never told what they should say."""

from bisect import bisect
from itertools import accumulate
from pathlib import Path

import av
import numpy as np
from ctranslate2.converters import TransformersConverter
from faster_whisper import WhisperModel

from voice import CLIP_RATE

CACHE = Path(".cache/clips")
SIDE_FILES = ["tokenizer.json", "preprocessor_config.json"]
MARGIN_SECONDS = 0.3


def decoded(file: Path) -> np.ndarray:
    with av.open(str(file)) as mp3:
        return np.concatenate([frame.to_ndarray()[0] for frame in mp3.decode(audio=0)])


def convert(model: str) -> None:
    if not (CACHE / model).exists():
        TransformersConverter(f"openai/{model}", copy_files=SIDE_FILES).convert(str(CACHE / model), quantization="int8")


class Listener:
    def __init__(self, model: str):
        self.whisper = WhisperModel(str(CACHE / model), compute_type="int8", cpu_threads=1)

    def hear(self, files: list[Path]) -> list[str]:
        """Whisper takes as long for one word as for 30 seconds, so the clips are played in a row."""
        clips = [np.pad(decoded(file), int(MARGIN_SECONDS * CLIP_RATE)) for file in files]
        starts = list(accumulate(len(clip) / CLIP_RATE for clip in clips[:-1]))
        segments, _ = self.whisper.transcribe(
            np.concatenate(clips),
            language="en",
            beam_size=1,
            temperature=0,
            max_new_tokens=160,
            without_timestamps=True,
            word_timestamps=True,
        )
        first = next(segments, None)
        heard = ["" for _ in files]
        for word in first.words if first else []:
            heard[bisect(starts, word.end)] += word.word
        return [text.strip() for text in heard]
