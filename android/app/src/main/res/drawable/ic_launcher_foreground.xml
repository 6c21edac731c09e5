<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="@string/mark_stroke_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path android:pathData="@string/mark_fill_path" android:fillColor="@android:color/white" />
    </group>
</vector>
