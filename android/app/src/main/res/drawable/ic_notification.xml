<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="@string/mark_stroke_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path android:pathData="@string/mark_fill_path" android:fillColor="@android:color/white" />
    </group>
</vector>
