import * as action from './scenes/action';
import * as capers from './scenes/capers';
import * as chase from './scenes/chase';
import * as city from './scenes/city';
import * as creatures from './scenes/creatures';
import * as frights from './scenes/frights';
import * as frontier from './scenes/frontier';
import * as hauntings from './scenes/hauntings';
import * as journeys from './scenes/journeys';
import * as lives from './scenes/lives';
import * as magic from './scenes/magic';
import * as music from './scenes/music';
import * as puzzles from './scenes/puzzles';
import * as quiet from './scenes/quiet';
import * as remembrance from './scenes/remembrance';
import * as romance from './scenes/romance';
import type { Scene } from './scenes/scene';
import * as science from './scenes/science';
import * as sea from './scenes/sea';
import * as skies from './scenes/skies';
import * as space from './scenes/space';
import * as studio from './scenes/studio';
import * as suspense from './scenes/suspense';
import * as underworld from './scenes/underworld';
import * as wilds from './scenes/wilds';
import type { NonEmpty } from './seeding';

/** A motif is a set of scenes that share a subject and a tone. */
export const MOTIFS = {
  arena: [action.trophy, action.floodlights],
  balloons: [skies.balloonBunch, skies.hotAirBalloon, skies.kite, skies.rainbow],
  blaze: [chase.flame, action.lightning],
  broadcast: [studio.television],
  burst: [action.explosion],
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
  chase: [action.openRoad, chase.helicopter, chase.rooftopLeap, chase.speedometer],
  chat: [studio.conversation, music.microphone],
  clue: [suspense.fingerprint],
  creatures: [creatures.whale, creatures.owl, creatures.cat],
  door: [suspense.doorway],
  dunes: [wilds.dunes],
  eclipse: [science.eclipse],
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
  flight: [chase.jets],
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
    frights.bats,
    frights.eyesInTheDark,
  ],
  heraldry: [magic.crown, magic.shield],
  journey: [
    journeys.compass,
    journeys.ropeBridge,
    journeys.camp,
    journeys.waterfall,
    journeys.viaduct,
    journeys.signpost,
  ],
  magic: [magic.crescent, magic.crystalBall, magic.openBook],
  monolith: [space.monolith, science.portal],
  monument: [city.colonnade],
  noir: [city.cellWindow, city.stranger, city.streetLamp, underworld.alley],
  orbit: [space.ringedPlanet, space.launch, space.astronaut, science.radioDish],
  peaks: [wilds.mountains],
  potion: [magic.potion],
  prize: [studio.prizeWheel, action.trophy],
  profile: [lives.echoedProfile, lives.cameo, quiet.crowd],
  pulp: [science.robot, science.saucer],
  puzzle: [
    puzzles.clock,
    puzzles.hourglass,
    puzzles.maze,
    puzzles.chessKing,
    puzzles.key,
    puzzles.telephone,
  ],
  record: [
    music.turntable,
    music.pianoKeys,
    music.guitar,
    music.microphone,
    music.quavers,
    music.trumpet,
  ],
  science: [space.atom, science.helix, science.microchip],
  skyline: [city.suspensionBridge, city.skyline],
  slasher: [frights.knife],
  solitude: [
    lives.longRoad,
    lives.autumnTree,
    lives.windowSeat,
    lives.emptyChair,
    quiet.litWindow,
    quiet.rowingBoat,
    quiet.telegraphPoles,
    quiet.bench,
    quiet.farmhouse,
    quiet.rain,
    quiet.feather,
  ],
  spires: [wilds.castle, wilds.swordInStone],
  stage: [music.curtainUp],
  stairs: [lives.climb],
  target: [suspense.crosshairs],
  tide: [sea.sail, sea.gulls, sea.lighthouse],
  underworld: [
    underworld.vaultDoor,
    underworld.playingCards,
    underworld.handcuffs,
    underworld.brokenGlass,
    underworld.scales,
    underworld.lineUp,
  ],
  valentine: [romance.splitHeart, romance.loveLetter, romance.twoGlasses],
  vigil: [remembrance.candle, remembrance.procession],
  vortex: [suspense.well],
  woods: [wilds.clearing],
} satisfies Record<string, NonEmpty<Scene>>;

export type MotifName = keyof typeof MOTIFS;
