import acPanel from './content/components/ac-panel.json';
import batteryCharger from './content/components/battery-charger.json';
import breakerFailureRelay from './content/components/breaker-failure-relay.json';
import buchholzRelay from './content/components/buchholz-relay.json';
import busDifferentialRelay from './content/components/bus-differential-relay.json';
import cableTrench from './content/components/cable-trench.json';
import capacitorBank from './content/components/capacitor-bank.json';
import controlBuilding from './content/components/control-building.json';
import controlPanel from './content/components/control-panel.json';
import currentTransformer from './content/components/current-transformer.json';
import deadEndStructure from './content/components/dead-end-structure.json';
import dgaMonitor from './content/components/dga-monitor.json';
import disconnectSwitch from './content/components/disconnect-switch.json';
import distanceRelay from './content/components/distance-relay.json';
import faultRecorder from './content/components/fault-recorder.json';
import gpsClock from './content/components/gps-clock.json';
import groundGrid from './content/components/ground-grid.json';
import groundingSwitch from './content/components/grounding-switch.json';
import hvBusbar from './content/components/hv-busbar.json';
import hvCircuitBreaker from './content/components/hv-circuit-breaker.json';
import incomingLine from './content/components/incoming-line.json';
import latticeTower from './content/components/lattice-tower.json';
import lightningMast from './content/components/lightning-mast.json';
import lineTrap from './content/components/line-trap.json';
import loadTapChanger from './content/components/load-tap-changer.json';
import lockoutRelay from './content/components/lockout-relay.json';
import mvBusbar from './content/components/mv-busbar.json';
import mvCircuitBreaker from './content/components/mv-circuit-breaker.json';
import oilContainment from './content/components/oil-containment.json';
import operatorHmi from './content/components/operator-hmi.json';
import opticalGroundWire from './content/components/optical-ground-wire.json';
import overcurrentRelay from './content/components/overcurrent-relay.json';
import overheadFeeder from './content/components/overhead-feeder.json';
import perimeterFence from './content/components/perimeter-fence.json';
import powerTransformer from './content/components/power-transformer.json';
import recloser from './content/components/recloser.json';
import revenueMeter from './content/components/revenue-meter.json';
import scadaRtu from './content/components/scada-rtu.json';
import sf6DensityMonitor from './content/components/sf6-density-monitor.json';
import shuntReactor from './content/components/shunt-reactor.json';
import standbyGenerator from './content/components/standby-generator.json';
import stationBattery from './content/components/station-battery.json';
import stationNetwork from './content/components/station-network.json';
import stationServiceTransformer from './content/components/station-service-transformer.json';
import surgeArrester from './content/components/surge-arrester.json';
import transformerBushing from './content/components/transformer-bushing.json';
import transformerDifferentialRelay from './content/components/transformer-differential-relay.json';
import undergroundFeeder from './content/components/underground-feeder.json';
import voltageTransformer from './content/components/voltage-transformer.json';

/** Every card file, in display order. */
export const componentRecords = [
  powerTransformer,
  loadTapChanger,
  transformerBushing,
  hvCircuitBreaker,
  mvCircuitBreaker,
  disconnectSwitch,
  hvBusbar,
  mvBusbar,
  currentTransformer,
  voltageTransformer,
  surgeArrester,
  capacitorBank,
  shuntReactor,
  distanceRelay,
  transformerDifferentialRelay,
  busDifferentialRelay,
  overcurrentRelay,
  breakerFailureRelay,
  lockoutRelay,
  buchholzRelay,
  controlBuilding,
  scadaRtu,
  operatorHmi,
  controlPanel,
  cableTrench,
  stationServiceTransformer,
  acPanel,
  stationBattery,
  batteryCharger,
  standbyGenerator,
  groundGrid,
  groundingSwitch,
  lightningMast,
  perimeterFence,
  oilContainment,
  lineTrap,
  opticalGroundWire,
  stationNetwork,
  gpsClock,
  latticeTower,
  incomingLine,
  deadEndStructure,
  overheadFeeder,
  undergroundFeeder,
  recloser,
  dgaMonitor,
  sf6DensityMonitor,
  faultRecorder,
  revenueMeter,
];
