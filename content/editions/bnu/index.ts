import { bnu1a } from './1a';
import { bnu1b } from './1b';
import { bnu2a } from './2a';
import { bnu2b } from './2b';
import { bnu3a } from './3a';
import { bnu3b } from './3b';
import { bnu4a } from './4a';
import { bnu4b } from './4b';
import { bnu5a } from './5a';
import { bnu5b } from './5b';
import { bnu6a } from './6a';
import { bnu6b } from './6b';

export const bnuBooks = [bnu1a, bnu1b, bnu2a, bnu2b, bnu3a, bnu3b, bnu4a, bnu4b, bnu5a, bnu5b, bnu6a, bnu6b];
