<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path
            android:pathData="@string/mark_stroke_path"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path android:pathData="@string/mark_fill_path" android:fillColor="@color/accent" />
    </group>
</vector>
