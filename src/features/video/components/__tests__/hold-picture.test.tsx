import { act, render, screen } from "@testing-library/react-native";
import { StoredImage } from "@/components/stored-image";
import { aHold, aTake } from "@/testing/records";
import { HoldPicture } from "../hold-picture";

test("a picture that is drawn late does not take the chosen hold's away", async () => {
  const [passed, chosen] = [3, 9].map((atSec) =>
    aHold({ id: `at-${atSec}`, atSec, thumbnailPath: null }),
  );
  const finish = {};
  const sharing = {
    request: { take: aTake({ holds: [passed, chosen] }) },
    renderPicture: (_, { id }) => new Promise((done) => (finish[id] = done)),
  };
  render(<HoldPicture sharing={sharing} hold={passed} />);
  screen.rerender(<HoldPicture sharing={sharing} hold={chosen} />);

  await act(async () => finish[chosen.id]("exports/chosen.jpg"));
  await act(async () => finish[passed.id]("exports/passed.jpg"));
  const shown = screen.UNSAFE_queryAllByType(StoredImage);
  expect(shown.map(({ props }) => props.path)).toEqual(["exports/chosen.jpg"]);
});
