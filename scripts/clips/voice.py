"""Speaks a line in Piper's LJ Speech voice and packs it as a small MP3."""

import json
from pathlib import Path

import av
import numpy as np
import onnx
import onnxruntime
from huggingface_hub import hf_hub_download
from piper_tts import PiperVoice
from piper_tts.config import PiperConfig

from pronunciation import corrected, respelled

REPOSITORY = "rhasspy/piper-voices"
MODEL = "en/en_US/ljspeech/medium/en_US-ljspeech-medium.onnx"
FRAMES = "/Mul_7_output_0"
FRAME_COUNTS = "/Ceil_output_0"
RATE = 22050
CLIP_RATE = 16000
TONE_NOISE = 0.4
RHYTHM_NOISE = 0.3
# The voice learned from whole sentences and garbles a word alone, so it says one of these first, which is cut off.
LEAD_INS = ["Say it,", "Next,", "Look,", "Repeat,"]
PACES = [1.1, 1.2, 1.3]
MOST_WORDS_WITH_LEAD_IN = 2
PAUSE_SECONDS = 0.35
EDGE_SECONDS = 0.02
SILENCE = 0.008
LOUDNESS = 0.12
WORD_BITRATE = 23000
SENTENCE_BITRATE = 17000


def trimmed(audio: np.ndarray) -> np.ndarray:
    sounding = np.flatnonzero(abs(audio) > abs(audio).max() * SILENCE)
    edge = int(EDGE_SECONDS * RATE)
    return audio[max(0, sounding[0] - edge) : sounding[-1] + edge]


def write_mp3(audio: np.ndarray, file: Path, is_one_word: bool) -> None:
    """A word alone has no context to help the ear, so it gets more bits than a sentence."""
    gain = min(LOUDNESS / np.sqrt(np.mean(audio**2)), 0.9 / abs(audio).max())
    frame = av.AudioFrame.from_ndarray((audio * gain).astype(np.float32)[None], format="fltp", layout="mono")
    frame.sample_rate = RATE
    with av.open(str(file), "w", options={"id3v2_version": "0"}) as mp3:
        stream = mp3.add_stream("libmp3lame", rate=CLIP_RATE, layout="mono", options={"abr": "1"})
        stream.bit_rate = WORD_BITRATE if is_one_word else SENTENCE_BITRATE
        mp3.mux(stream.encode(frame) + stream.encode())


class Voice:
    def __init__(self):
        model = onnx.load(hf_hub_download(REPOSITORY, MODEL))
        for name in (FRAMES, FRAME_COUNTS):
            model.graph.value_info.append(onnx.helper.make_tensor_value_info(name, onnx.TensorProto.FLOAT, None))
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")

        def part(inputs: list[str], outputs: list[str]) -> onnxruntime.InferenceSession:
            extracted = onnx.utils.Extractor(model).extract_model(inputs, outputs)
            return onnxruntime.InferenceSession(extracted.SerializeToString(), options)

        # Nearly all of the time goes on turning frames into sound, so a lead-in is dropped between the two halves.
        self.to_frames = part(["input", "input_lengths", "scales"], [FRAMES, FRAME_COUNTS])
        self.to_sound = part([FRAMES], ["output"])
        config = json.loads(Path(hf_hub_download(REPOSITORY, f"{MODEL}.json")).read_text())
        self.piper = PiperVoice(session=self.to_frames, config=PiperConfig.from_dict(config))

    def phonemes(self, text: str) -> list[str]:
        """One string for each sentence."""
        return [corrected("".join(sentence)) for sentence in self.piper.phonemize(respelled(text))]

    def say(self, text: str, take: int) -> np.ndarray:
        """Each take has its own pace and lead-in."""
        pause = np.zeros(int(PAUSE_SECONDS * RATE), np.float32)
        parts = [part for sentence in self.phonemes(text) for part in (pause, self._sentence(sentence, take))]
        return np.concatenate(parts[1:])

    def _sentence(self, phonemes: str, take: int) -> np.ndarray:
        is_short = len(phonemes.split()) <= MOST_WORDS_WITH_LEAD_IN
        lead_in = self.phonemes(LEAD_INS[take % len(LEAD_INS)])[0].strip() + " " if is_short else ""
        stop = "" if phonemes.strip()[-1] in ".!?" else "."
        ids = self.piper.phonemes_to_ids(list(lead_in + phonemes + stop))
        scales = np.float32([TONE_NOISE, PACES[take % len(PACES)], RHYTHM_NOISE])
        frames, counts = self.to_frames.run(None, {"input": [ids], "input_lengths": [len(ids)], "scales": scales})
        # Piper follows every phoneme's id with a padding id.
        start = int(counts.ravel()[: 2 * len(lead_in)].sum())
        return trimmed(self.to_sound.run(None, {FRAMES: frames[:, :, start:]})[0].ravel())
