import { controls, type DeviceState } from '../device/controls';

const POSITION_FIELDS = [
  { name: 'lat', label: 'Latitude', min: -90, max: 90 },
  { name: 'lng', label: 'Longitude', min: -180, max: 180 },
  { name: 'accuracyM', label: 'Accuracy (m)', min: 1, max: 10_000 },
] as const;

export function SurroundingsCard({ device }: { device: DeviceState }) {
  return (
    <section aria-label="Device">
      <h2>Device</h2>
      <label className="row">
        Airplane mode
        <input
          type="checkbox"
          defaultChecked={device.airplaneMode}
          onChange={({ target }) => controls.change({ airplaneMode: target.checked })}
        />
      </label>
      <label className="row">
        Location permission
        <select
          defaultValue={device.permission}
          onChange={({ target }) =>
            controls.change({ permission: target.value as DeviceState['permission'] })
          }
        >
          <option value="granted">Granted</option>
          <option value="unavailable">Granted, no fix</option>
          <option value="denied">Refused</option>
        </select>
      </label>
      <div className="row">
        {POSITION_FIELDS.map(({ name, label, min, max }) => (
          <label className="field" key={name}>
            <small>{label}</small>
            <input
              type="number"
              step="any"
              required
              min={min}
              max={max}
              defaultValue={device.position[name]}
              onChange={({ target }) => {
                if (!target.validity.valid) return;
                controls.change({
                  position: { ...controls.read().position, [name]: target.valueAsNumber },
                });
              }}
            />
          </label>
        ))}
      </div>
    </section>
  );
}
