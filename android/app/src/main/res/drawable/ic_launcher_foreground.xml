<!-- The drawing of public/icon.svg, shrunk to fit any launcher's mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.72" android:scaleY="0.72">
        <path
            android:fillColor="@color/spotlight"
            android:fillType="evenOdd"
            android:pathData="M32,78V46a22,22 0 0 1 44,0v32H66v-4a12,12 0 0 0 -24,0v4zM46.5,51a7.5,7.5 0 1 0 15,0a7.5,7.5 0 1 0 -15,0z" />
        <path
            android:pathData="M27,83h54"
            android:strokeColor="@color/brass"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
