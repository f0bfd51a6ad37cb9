import { parseVersionFile } from './versionFile';

const HARDWARE_ID = '00000000-0000-0000-0000-000000000388';

it('returns the model and versions without the serial number', () => {
    expect(parseVersionFile(`N418,4.1.15,4.38.23171,4.1.15,4.1.15,${HARDWARE_ID}\r\n`)).toEqual({
        kernel: '4.1.15',
        firmware: '4.38.23171',
        hardwareId: HARDWARE_ID,
        model: 'Kobo Libra 2',
    });
});

it('has no model for an unknown hardware id', () => {
    expect(parseVersionFile('N1,6.1,6.0.1,6.1,6.1,00000000-000000000999')?.model).toBeNull();
});

it('returns null when fields are missing', () => {
    expect(parseVersionFile('N418,4.1.15')).toBeNull();
});
