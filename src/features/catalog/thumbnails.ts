import acPanel from '@assets/thumbnails/ac-panel.webp';
import batteryCharger from '@assets/thumbnails/battery-charger.webp';
import breakerFailureRelay from '@assets/thumbnails/breaker-failure-relay.webp';
import buchholzRelay from '@assets/thumbnails/buchholz-relay.webp';
import busDifferentialRelay from '@assets/thumbnails/bus-differential-relay.webp';
import cableTrench from '@assets/thumbnails/cable-trench.webp';
import capacitorBank from '@assets/thumbnails/capacitor-bank.webp';
import controlBuilding from '@assets/thumbnails/control-building.webp';
import controlPanel from '@assets/thumbnails/control-panel.webp';
import currentTransformer from '@assets/thumbnails/current-transformer.webp';
import deadEndStructure from '@assets/thumbnails/dead-end-structure.webp';
import dgaMonitor from '@assets/thumbnails/dga-monitor.webp';
import disconnectSwitch from '@assets/thumbnails/disconnect-switch.webp';
import distanceRelay from '@assets/thumbnails/distance-relay.webp';
import faultRecorder from '@assets/thumbnails/fault-recorder.webp';
import gpsClock from '@assets/thumbnails/gps-clock.webp';
import groundGrid from '@assets/thumbnails/ground-grid.webp';
import groundingSwitch from '@assets/thumbnails/grounding-switch.webp';
import hvBusbar from '@assets/thumbnails/hv-busbar.webp';
import hvCircuitBreaker from '@assets/thumbnails/hv-circuit-breaker.webp';
import incomingLine from '@assets/thumbnails/incoming-line.webp';
import latticeTower from '@assets/thumbnails/lattice-tower.webp';
import lightningMast from '@assets/thumbnails/lightning-mast.webp';
import lineTrap from '@assets/thumbnails/line-trap.webp';
import loadTapChanger from '@assets/thumbnails/load-tap-changer.webp';
import lockoutRelay from '@assets/thumbnails/lockout-relay.webp';
import mvBusbar from '@assets/thumbnails/mv-busbar.webp';
import mvCircuitBreaker from '@assets/thumbnails/mv-circuit-breaker.webp';
import oilContainment from '@assets/thumbnails/oil-containment.webp';
import operatorHmi from '@assets/thumbnails/operator-hmi.webp';
import opticalGroundWire from '@assets/thumbnails/optical-ground-wire.webp';
import overcurrentRelay from '@assets/thumbnails/overcurrent-relay.webp';
import overheadFeeder from '@assets/thumbnails/overhead-feeder.webp';
import perimeterFence from '@assets/thumbnails/perimeter-fence.webp';
import powerTransformer from '@assets/thumbnails/power-transformer.webp';
import recloser from '@assets/thumbnails/recloser.webp';
import revenueMeter from '@assets/thumbnails/revenue-meter.webp';
import scadaRtu from '@assets/thumbnails/scada-rtu.webp';
import sf6DensityMonitor from '@assets/thumbnails/sf6-density-monitor.webp';
import shuntReactor from '@assets/thumbnails/shunt-reactor.webp';
import standbyGenerator from '@assets/thumbnails/standby-generator.webp';
import stationBattery from '@assets/thumbnails/station-battery.webp';
import stationNetwork from '@assets/thumbnails/station-network.webp';
import stationServiceTransformer from '@assets/thumbnails/station-service-transformer.webp';
import surgeArrester from '@assets/thumbnails/surge-arrester.webp';
import transformerBushing from '@assets/thumbnails/transformer-bushing.webp';
import transformerDifferentialRelay from '@assets/thumbnails/transformer-differential-relay.webp';
import undergroundFeeder from '@assets/thumbnails/underground-feeder.webp';
import voltageTransformer from '@assets/thumbnails/voltage-transformer.webp';

const thumbnailsByComponentId: Record<string, number | undefined> = {
  'ac-panel': acPanel,
  'battery-charger': batteryCharger,
  'breaker-failure-relay': breakerFailureRelay,
  'buchholz-relay': buchholzRelay,
  'bus-differential-relay': busDifferentialRelay,
  'cable-trench': cableTrench,
  'capacitor-bank': capacitorBank,
  'control-building': controlBuilding,
  'control-panel': controlPanel,
  'current-transformer': currentTransformer,
  'dead-end-structure': deadEndStructure,
  'dga-monitor': dgaMonitor,
  'disconnect-switch': disconnectSwitch,
  'distance-relay': distanceRelay,
  'fault-recorder': faultRecorder,
  'gps-clock': gpsClock,
  'ground-grid': groundGrid,
  'grounding-switch': groundingSwitch,
  'hv-busbar': hvBusbar,
  'hv-circuit-breaker': hvCircuitBreaker,
  'incoming-line': incomingLine,
  'lattice-tower': latticeTower,
  'lightning-mast': lightningMast,
  'line-trap': lineTrap,
  'load-tap-changer': loadTapChanger,
  'lockout-relay': lockoutRelay,
  'mv-busbar': mvBusbar,
  'mv-circuit-breaker': mvCircuitBreaker,
  'oil-containment': oilContainment,
  'operator-hmi': operatorHmi,
  'optical-ground-wire': opticalGroundWire,
  'overcurrent-relay': overcurrentRelay,
  'overhead-feeder': overheadFeeder,
  'perimeter-fence': perimeterFence,
  'power-transformer': powerTransformer,
  recloser,
  'revenue-meter': revenueMeter,
  'scada-rtu': scadaRtu,
  'sf6-density-monitor': sf6DensityMonitor,
  'shunt-reactor': shuntReactor,
  'standby-generator': standbyGenerator,
  'station-battery': stationBattery,
  'station-network': stationNetwork,
  'station-service-transformer': stationServiceTransformer,
  'surge-arrester': surgeArrester,
  'transformer-bushing': transformerBushing,
  'transformer-differential-relay': transformerDifferentialRelay,
  'underground-feeder': undergroundFeeder,
  'voltage-transformer': voltageTransformer,
};

/** Returns a 3:2 picture for expo-image. Its subject is centered, so a square crop also works. */
export function getComponentThumbnail(componentId: string): number {
  const thumbnail = thumbnailsByComponentId[componentId];
  if (thumbnail === undefined) throw new Error(`Component "${componentId}" has no thumbnail`);
  return thumbnail;
}
