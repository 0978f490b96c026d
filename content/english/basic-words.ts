import type { Grade } from '@/shared/enums';

/** Classroom English that pupils know from this grade on, whether or not their own book lists it. */
export const BASIC_WORDS: Record<Grade, string> = {
  1: `I you he she it we they me my your a an the am is are this that and not no yes too here there what how in on to
    can do have like look see hello hi goodbye please thank OK good nice big small`,
  2: `his her our them us these who where at for with of from but or very some now let's go come play want love eat
    help day today morning mum dad Mr Miss`,
  3: 'many so all sorry thanks happy oh would meet grandma grandpa',
  4: `him their those when why about by up down out after then every any much lot let should well little great get make take put
    give use need read write sing run walk swim open drink water home school teacher book time afternoon`,
  5: `its which because before also again always often usually will must than more other first last next
    new old long hard easy cold hot beautiful favourite know think say tell ask feel find try buy watch work sleep live
    people child boy girl thing food class homework night evening week weekend year tomorrow yesterday`,
  6: `if only never each something everyone best better into start stop keep learn wait turn sit stand wear hour minute
    money city world river sun rain paper hundred`,
};

/** Each verb or noun, then the forms of it that no ending rule makes. */
export const IRREGULAR_FORMS = `is be was were; become became; begin began; bite bit; blow blew; break broke; bring brought;
  buy bought; can can't cannot could; catch caught; child children; come came; do did; draw drew; drink drank; drive drove;
  eat ate; fall fell; feel felt; find found; fly flew; foot feet; forget forgot; get got; give gave; go went; grow grew;
  have has had; hear heard; keep kept; knife knives; know knew; leaf leaves; learn learnt; lose lost; make made; man men;
  meet met; mouse mice; pay paid; ride rode; ring rang; run ran; say said; see saw; sell sold; send sent; shelf shelves;
  sing sang; sit sat; sleep slept; speak spoke; spend spent; steal stole; swim swam; take took; teach taught; tell told;
  think thought; throw threw; tooth teeth; wake woke; wear wore; will won't; win won; woman women; write wrote`;
