import * as action from './scenes/action';
import * as capers from './scenes/capers';
import * as city from './scenes/city';
import * as creatures from './scenes/creatures';
import * as frontier from './scenes/frontier';
import * as hauntings from './scenes/hauntings';
import * as lives from './scenes/lives';
import * as music from './scenes/music';
import * as remembrance from './scenes/remembrance';
import * as romance from './scenes/romance';
import type { Scene } from './scenes/scene';
import * as sea from './scenes/sea';
import * as skies from './scenes/skies';
import * as space from './scenes/space';
import * as studio from './scenes/studio';
import * as suspense from './scenes/suspense';
import * as wilds from './scenes/wilds';
import type { NonEmpty } from './seeding';

/** A motif is a set of scenes that share a subject and a tone. */
export const MOTIFS = {
  arena: [action.trophy, action.floodlights],
  balloons: [skies.balloonBunch, skies.hotAirBalloon, skies.kite, skies.rainbow],
  broadcast: [studio.television],
  burst: [action.openRoad, action.lightning, action.explosion],
  camera: [studio.filmCamera, studio.clapperboard],
  caper: [
    capers.disguise,
    capers.tippedGlass,
    capers.teeteringBowls,
    capers.jackInTheBox,
    capers.iceCream,
    capers.headOverHeels,
    sea.rubberDuck,
  ],
  chat: [studio.conversation, music.microphone],
  clue: [suspense.fingerprint],
  creatures: [creatures.whale, creatures.owl, creatures.cat],
  door: [suspense.doorway],
  dunes: [wilds.dunes],
  embrace: [
    romance.umbrella,
    romance.tulips,
    romance.meetingOnBridge,
    romance.swans,
    romance.bloomInVase,
    romance.faceToFace,
    romance.perchedBirds,
  ],
  everyday: [lives.terrace, lives.coffee, lives.suitcase, lives.paperPlane],
  eye: [suspense.eye],
  front: [remembrance.wire, remembrance.procession, remembrance.ruins],
  frontier: [
    frontier.saguaro,
    frontier.riderAmongButtes,
    frontier.sheriffStar,
    frontier.gunslinger,
    frontier.windpump,
    frontier.coveredWagon,
  ],
  globe: [studio.globe],
  haunt: [
    hauntings.houseOnHill,
    hauntings.graveyard,
    hauntings.reachingHand,
    hauntings.cobweb,
    hauntings.skull,
  ],
  monolith: [space.monolith],
  monument: [city.colonnade],
  noir: [city.cellWindow, city.stranger, city.streetLamp],
  orbit: [space.ringedPlanet, space.launch, space.astronaut, space.atom],
  peaks: [wilds.mountains],
  prize: [studio.prizeWheel, action.trophy],
  profile: [lives.echoedProfile, lives.cameo],
  record: [
    music.turntable,
    music.pianoKeys,
    music.guitar,
    music.microphone,
    music.quavers,
    music.trumpet,
  ],
  skyline: [city.suspensionBridge, city.skyline],
  solitude: [lives.longRoad, lives.autumnTree, lives.windowSeat, lives.emptyChair],
  spires: [wilds.castle, wilds.swordInStone],
  stage: [music.curtainUp],
  stairs: [lives.climb],
  target: [suspense.crosshairs],
  tide: [sea.sail, sea.gulls, sea.lighthouse],
  valentine: [romance.splitHeart, romance.loveLetter, romance.twoGlasses],
  vigil: [remembrance.candle, remembrance.procession],
  vortex: [suspense.well],
  woods: [wilds.clearing],
} satisfies Record<string, NonEmpty<Scene>>;

export type MotifName = keyof typeof MOTIFS;
