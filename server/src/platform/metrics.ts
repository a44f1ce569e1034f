import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Realtime } from './realtime/realtime';

const BUCKETS = [0.005, 0.025, 0.1, 0.5, 2.5, 15];

export type Metrics = ReturnType<typeof createMetrics>;

/** Labels name routes, events and sweeps, and never a company or a person. */
export function createMetrics({ io }: Realtime) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const sockets = new Gauge({ name: 'allone_sockets', help: 'Connected apps', registers });

  function durations(name: string, help: string, labelNames: [string, string]) {
    const histogram = new Histogram({ name, help, labelNames, buckets: BUCKETS, registers });
    return (what: string, outcome: string | number, milliseconds: number) =>
      histogram.labels(what, String(outcome)).observe(milliseconds / 1000);
  }

  return {
    request: durations('allone_request_seconds', 'API requests', ['route', 'status']),
    event: durations('allone_event_seconds', 'Socket events', ['event', 'outcome']),
    sweep: durations('allone_sweep_seconds', 'Timed work for one company', ['sweep', 'outcome']),

    contentType: registry.contentType,
    render() {
      sockets.set(io.sockets.sockets.size);
      return registry.metrics();
    },
  };
}
