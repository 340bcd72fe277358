<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <group>
            <clip-path android:pathData="M19,0 H81 V31.8 Q49,40.6 19,56.2 Z M19,100 H81 V44.2 Q49,53.4 19,69.8 Z" />
            <path
                android:pathData="M30,29 q1.5,21 -1,43 M43.5,27 q1,23 -0.5,46 M57,28 q0.5,22 0,44 M70,27 q1,23 1,44"
                android:strokeColor="#FFFFFF"
                android:strokeLineCap="round"
                android:strokeWidth="6.5" />
        </group>
        <path
            android:pathData="M19,63 q30,-16 62,-25"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6.5" />
    </group>
</vector>
