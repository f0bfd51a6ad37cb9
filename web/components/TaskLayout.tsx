import type { ReactNode } from 'react';

interface TaskLayoutProps {
    title: string;
    /** The end of the title, on its own line and marked like a highlight. */
    markedTitle: string;
    description: string;
    /** Shown below the description. */
    steps: ReactNode;
    /** The content of the card. */
    children: ReactNode;
}

/** An introduction with its steps on the left, and a card with the current step on the right. */
export function TaskLayout({ title, markedTitle, description, steps, children }: TaskLayoutProps) {
    return (
        <div className="task-layout">
            <div className="task-introduction">
                <h1>
                    {title} <mark>{markedTitle}</mark>
                </h1>
                <p>{description}</p>
                {steps}
            </div>
            <div className="card">{children}</div>
        </div>
    );
}
