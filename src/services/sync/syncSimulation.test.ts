import { setUpFakeServer } from '@dev/testing/syncDevice';
import { runSyncSimulation } from '@dev/testing/syncSimulation';

const SEEDS = Array.from({ length: 12 }, (_, index) => `simulation ${index}`);

it.each(SEEDS)('converges with nothing lost for the seed "%s"', async (seed) => {
    const { clock, connectDevice } = setUpFakeServer({ pageSize: 7 });
    const beforeStep = () => clock.setTime(clock.getTime() + 1_000);

    const { editCount } = await runSyncSimulation({
        seed,
        stepCount: 200,
        clock,
        connectDevice,
        beforeStep,
    });

    expect(editCount).toBeGreaterThan(20);
});
