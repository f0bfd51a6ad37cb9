import { ChoiceSection } from '../menu/MenuSection';
import { READ_OUTCOMES, useReadOutcomeStore } from './library';

export function ReadOutcomeSection() {
    return (
        <ChoiceSection
            title="Library reads"
            values={READ_OUTCOMES}
            value={useReadOutcomeStore((state) => state.outcome)}
            onChange={(outcome) => useReadOutcomeStore.setState({ outcome })}
        />
    );
}
