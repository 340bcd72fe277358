const MILLISECONDS_PER_HOUR = 3_600_000;

interface Props {
  apiUrl: string;
}

export default function ClockControls({apiUrl}: Props) {
  async function setServerTime(currentTime: Date | null): Promise<void> {
    await fetch(`${apiUrl}/dev/clock`, {
      method: 'PUT',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({currentTime}),
    });
    await window.preview.syncClock();
  }

  function advanceClock(hourCount: number): void {
    setServerTime(
      new Date(
        window.preview.getCurrentTime().getTime() +
          hourCount * MILLISECONDS_PER_HOUR,
      ),
    );
  }

  return (
    <>
      <h2>Clock</h2>
      <p>
        {window.preview
          .getCurrentTime()
          .toLocaleString('en-GB', {dateStyle: 'full', timeStyle: 'short'})}
      </p>
      <button onClick={() => advanceClock(1)}>+1 hour</button>
      <button onClick={() => advanceClock(24)}>+1 day</button>
      <button onClick={() => setServerTime(null)}>Real time</button>
    </>
  );
}
