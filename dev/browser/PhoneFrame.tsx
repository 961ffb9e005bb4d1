import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSession } from "../../src/store/session";
import { addSampleEmployees } from "../samples/load";

const PHONE_WIDTH = 390;
/** Narrower windows, tablets among them, get the app at their own width. */
const WIDE_WINDOW = 1000;

const SampleButton = ({ count }: { count: number }) => {
  const context = useSession((session) => session.context);
  return (
    <button
      disabled={!context}
      style={{ padding: 12 }}
      onClick={() => context && void addSampleEmployees(context, count)}
    >
      Load {count} sample employees
    </button>
  );
};

/** On a wide window, holds the app to a phone's width, with the preview's own controls beside it. */
export const PhoneFrame = ({ children }: { children: ReactNode }) => {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  return (
    <View
      style={{
        flex: 1,
        flexDirection: "row",
        justifyContent: "center",
        gap: 24,
        backgroundColor: "#d9dbe3",
      }}
    >
      <View style={{ width: wide ? PHONE_WIDTH : "100%", overflow: "hidden" }}>
        {children}
      </View>
      {wide && (
        <View role="complementary" style={{ gap: 8, paddingTop: 24 }}>
          {[12, 500, 5000].map((count) => (
            <SampleButton key={count} count={count} />
          ))}
        </View>
      )}
    </View>
  );
};
